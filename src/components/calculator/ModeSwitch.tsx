import React, { type ReactElement } from 'react';
import type { Mode } from '../../types/calculatorDraft';
import { optionsOf } from '../fields/options';
import { PanelTabs } from '../ui/PanelTabs';
import { useOpenMode } from './useOpenMode';

const MODES = optionsOf<Mode>({
  granular: 'Granular',
  liquid: 'Liquid',
  readyToSpray: 'Ready-to-spray',
  combined: 'Combined',
});

export function ModeSwitch({ mode }: { mode: Mode }): ReactElement {
  return <PanelTabs label="Mode" options={MODES} value={mode} onChange={useOpenMode()} />;
}
