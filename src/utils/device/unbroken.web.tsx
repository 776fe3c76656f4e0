import React from 'react';
import { splitAtFigures } from '../units/figures';
import type * as Native from './unbroken';

// No special characters, so that the text can be found and copied as it was written.
export const unbroken: typeof Native.unbroken = text =>
  splitAtFigures(text).map((run, index) =>
    run.figure ? (
      <span key={index} className="figure">
        {run.text}
      </span>
    ) : (
      run.text
    ),
  );
