// The app behind sign-in: its screens, and the tasks that run whichever screen is open.
import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import { PurchaseWatcher } from '../views/checkout/PurchaseWatcher';
import { UploadRunner } from '../views/instructor/UploadRunner';
import { ProgressSync } from '../views/player/ProgressSync';
import { NotificationRouter } from '../views/questions/NotificationRouter';
import { QuestionSync } from '../views/questions/QuestionSync';
import { AccountSync } from './AccountSync';
import { CourseLinkRouter } from './CourseLinkRouter';
import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedInApp() {
  // The tasks may navigate, so they start once the navigator is ready.
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  return (
    <NavigationContainer theme={useNavigationTheme()} onReady={() => setIsNavigatorReady(true)}>
      <RootStack />
      {isNavigatorReady && (
        <>
          <AccountSync />
          <CourseLinkRouter />
          <NotificationRouter />
          <ProgressSync />
          <PurchaseWatcher />
          <QuestionSync />
          <UploadRunner />
        </>
      )}
    </NavigationContainer>
  );
}
