// A message that the server has stored.
import type { Message, Thread } from '../../../api/generated';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { TimeAgo } from '../TimeAgo';
import { LessonReference } from './LessonReference';
import { MessageBubble } from './MessageBubble';

export function SentMessage({ message, thread }: { message: Message; thread: Thread }) {
  const isOwn = message.senderId === useCurrentUser().id;
  const sender = message.senderId === thread.learner.id ? thread.learner : thread.instructor;
  const lesson = message.sequence === 1 ? thread.lesson : undefined;
  return (
    <MessageBubble
      text={message.text}
      photo={message.photo}
      senderName={isOwn ? undefined : sender.name}
      lessonReference={lesson && <LessonReference courseId={thread.courseId} lesson={lesson} />}
    >
      <TimeAgo instant={message.sentAt} />
    </MessageBubble>
  );
}
