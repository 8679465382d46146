// Sends queued messages, receives realtime events, and deletes the photos that no message needs any more.
import { useEffect } from 'react';

import { useMessageQueue } from '../../hooks/useMessageQueue';
import { useServices } from '../../hooks/useServices';
import { useThreadEvents } from '../../hooks/useThreadEvents';
import { listMessagePhotos, useMessageStore } from '../../stores/messageStore';

export function QuestionSync() {
  const { files } = useServices();
  useMessageQueue();
  useThreadEvents();

  useEffect(
    () =>
      useMessageStore.subscribe((state, previousState) => {
        const keptNames = listMessagePhotos(state).map(({ name }) => name);
        for (const photo of listMessagePhotos(previousState)) {
          if (!keptNames.includes(photo.name)) void files.deleteFile(photo);
        }
      }),
    [files],
  );

  return null;
}
