import { lazy, Suspense } from 'react';

const SaveKitForm = lazy(() => import('./SaveKitForm'));

/** Saves items of the open project as a kit of the user's own. */
export function SaveKitDialog({ onClose }: { onClose(): void }) {
  return (
    <Suspense>
      <SaveKitForm onClose={onClose} />
    </Suspense>
  );
}
