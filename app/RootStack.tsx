// The signed-in user's screens: the tabs, and every screen that opens over them.
import { createStackNavigator } from '@react-navigation/stack';

import { CourseDetailScreen } from '../views/catalog/CourseDetailScreen';
import { InstructorCoursesScreen } from '../views/catalog/InstructorCoursesScreen';
import { SearchScreen } from '../views/catalog/SearchScreen';
import { CheckoutScreen } from '../views/checkout/CheckoutScreen';
import { PurchaseHistoryScreen } from '../views/checkout/PurchaseHistoryScreen';
import { ReceiptScreen } from '../views/checkout/ReceiptScreen';
import { AuthoredShortsScreen } from '../views/instructor/AuthoredShortsScreen';
import { CourseDetailsFormScreen } from '../views/instructor/CourseDetailsFormScreen';
import { CourseEditorScreen } from '../views/instructor/CourseEditorScreen';
import { EarningsScreen } from '../views/instructor/EarningsScreen';
import { InstructorApplicationScreen } from '../views/instructor/InstructorApplicationScreen';
import { NewShortScreen } from '../views/instructor/NewShortScreen';
import { PayoutNumberScreen } from '../views/instructor/PayoutNumberScreen';
import { PlayerScreen } from '../views/player/PlayerScreen';
import { VideoPreviewScreen } from '../views/player/VideoPreviewScreen';
import { DeleteAccountScreen } from '../views/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../views/profile/EditProfileScreen';
import { CourseQuestionsScreen } from '../views/questions/CourseQuestionsScreen';
import { InboxScreen } from '../views/questions/InboxScreen';
import { NewQuestionScreen } from '../views/questions/NewQuestionScreen';
import { OverdueThreadsScreen } from '../views/questions/OverdueThreadsScreen';
import { ThreadScreen } from '../views/questions/ThreadScreen';
import { CourseReviewScreen } from '../views/review/CourseReviewScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootStackParamList>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="InstructorCourses" component={InstructorCoursesScreen} />
      <Stack.Screen name="CourseDetail" component={CourseDetailScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="PurchaseHistory" component={PurchaseHistoryScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      <Stack.Screen name="VideoPreview" component={VideoPreviewScreen} />
      <Stack.Screen name="CourseQuestions" component={CourseQuestionsScreen} />
      <Stack.Screen name="NewQuestion" component={NewQuestionScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="OverdueThreads" component={OverdueThreadsScreen} />
      <Stack.Screen name="InstructorApplication" component={InstructorApplicationScreen} />
      <Stack.Screen name="CourseEditor" component={CourseEditorScreen} />
      <Stack.Screen name="CourseDetailsForm" component={CourseDetailsFormScreen} />
      <Stack.Screen name="AuthoredShorts" component={AuthoredShortsScreen} />
      <Stack.Screen name="NewShort" component={NewShortScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="PayoutNumber" component={PayoutNumberScreen} />
      <Stack.Screen name="CourseReview" component={CourseReviewScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
