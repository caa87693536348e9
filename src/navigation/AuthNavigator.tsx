import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { EmailSignInScreen } from '../screens/auth/EmailSignInScreen';
import { EmailSignUpScreen } from '../screens/auth/EmailSignUpScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { PhoneSignInScreen } from '../screens/auth/PhoneSignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { STACK_OPTIONS } from './stackOptions';
import type { AuthRoutes } from './types';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <Stack.Screen name="EmailSignUp" component={EmailSignUpScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
