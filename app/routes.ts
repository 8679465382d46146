// Every route and its parameters. Views import these types, and `useNavigation()` is typed from them.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { ThreadLesson } from '../api/generated';

export type AuthStackParamList = {
  SignIn: undefined;
  Code: { phone: string; resendAtMs: number };
};

export type HomeTabParamList = {
  Courses: undefined;
  Shorts: undefined;
  Library: undefined;
};

export type MainTabParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Questions: undefined;
  Teach: undefined;
  Review: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;

  Search: undefined;
  InstructorCourses: { instructorId: string; instructorName: string };
  CourseDetail: { courseId: string };
  Checkout: { courseId: string };
  PurchaseHistory: undefined;
  Receipt: { purchaseId: string };
  /** `shouldPlay` means that the tap that opened it showed the size, so it also plays on mobile data. */
  Player: { courseId: string; lessonId?: string; positionSec?: number; shouldPlay?: boolean };
  VideoPreview: { videoId: string; title: string; sizeBytes?: number; posterUrl?: string };

  CourseQuestions: { courseId: string; courseTitle: string };
  NewQuestion: { courseId: string; courseTitle: string; lesson?: ThreadLesson };
  Thread: { threadId: string };
  Inbox: undefined;
  OverdueThreads: undefined;

  InstructorApplication: undefined;
  CourseEditor: { courseId: string };
  CourseDetailsForm: { courseId?: string } | undefined;
  AuthoredShorts: undefined;
  NewShort: undefined;
  Earnings: undefined;
  PayoutNumber: undefined;

  CourseReview: { courseId: string; isFromQueue?: boolean };

  EditProfile: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
export type AuthScreenProps<Name extends keyof AuthStackParamList> = StackScreenProps<
  AuthStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
