import './noEval';
import React from 'react';
import { createRoot } from 'react-dom/client';
import 'virtual:fonts.css';
import { App } from '../App';
import './page.css';

createRoot(document.getElementById('root')!).render(<App />);
