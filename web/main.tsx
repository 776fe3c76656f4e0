import './noEval';
import React from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../App';

// At once, so that the records are being read while the browser finishes loading the page.
flushSync(() => createRoot(document.getElementById('root')!).render(<App />));
