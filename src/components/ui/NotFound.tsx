import React, { type ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For a link to a record that has been deleted, or that hasn't reached this device. */
export function NotFound({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="file-question-outline"
        title="It isn’t here"
        text="It has been deleted, or has not synced to this device yet."
      />
    </Screen>
  );
}
