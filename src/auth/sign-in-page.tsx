import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { credentialsSchema, type Credentials } from '@/auth/credentials-schema';
import { useShareLog } from '@/auth/use-share-log';
import { AppText } from '@/components/app-text';
import { Backdrop } from '@/components/backdrop';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FailureNote } from '@/components/failure-note';
import { FormBody } from '@/components/form-body';
import { FormInput } from '@/components/form-input';
import { useIsOnline } from '@/store/hooks/use-app';
import type { SignInReason } from '@/store/sign-in-store';
import { useAccess } from '@/sync/use-access';
import { haptic } from '@/utils/haptics';

const REASONS: Record<SignInReason, string> = {
  expired: 'Your session ended after 7 days without a connection. Sign in again: all your entries are kept.',
  rejected:
    'Your account was disabled or changed. Sign in again, or ask operations: all your entries are kept.',
};

export function SignInPage(): ReactNode {
  const { signIn, lapsed } = useAccess();
  const isOnline = useIsOnline();
  const shareLog = useShareLog();
  const [hasFailed, setHasFailed] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: lapsed?.email ?? '', password: '' },
  });
  const { isSubmitting } = useFormState({ control });

  const submit = handleSubmit(async ({ email, password }: Credentials) => {
    Keyboard.dismiss();
    setHasFailed(false);
    await signIn(email, password).catch(() => {
      haptic('danger');
      setHasFailed(true);
    });
  });

  return (
    <Backdrop>
      <FormBody
        submit={{ label: 'Sign in', isBusy: isSubmitting, onPress: submit }}
        underSubmit={
          hasFailed && <Button isCompact variant="text" label="Share the app log" onPress={shareLog} />
        }
      >
        <View className="grow items-center justify-center py-4">
          <Image
            source={require('../../assets/mark.png')}
            accessibilityLabel=""
            style={{ width: 80, height: 80 }}
          />
          <AppText role="heading" variant="display" className="pt-4">
            Chocks
          </AppText>
          <AppText tone="quiet" className="text-center">
            Flight briefing and trip log
          </AppText>
        </View>
        {lapsed && <Banner tone="caution" message={REASONS[lapsed.reason]} />}
        {!isOnline && <Banner tone="quiet" icon="wifi-off" message="Offline. Connect to sign in." />}
        {hasFailed && <FailureNote message="Sign-in failed" />}
        <FormInput
          control={control}
          name="email"
          label="E-mail"
          keyboardType="email-address"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormInput
          control={control}
          name="password"
          label="Password"
          hint="No account or password? Ask operations."
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
      </FormBody>
    </Backdrop>
  );
}
