import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { Button, ErrorMessage, FormScreen, Text, Touchable, useBackButton } from '@/components/ui';
import { colors, radius, spacing, typography } from '@/constants/theme';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { formatPhoneNumber } from '@/domain/phone';
import { useServices } from '@/hooks/useServices';

import { ResendControl } from './ResendControl';
import { StepIntro } from './StepIntro';
import type { CodeRequest, SentCode } from './useCodeRequest';
import { useSignInErrorText } from './useSignInErrorText';

interface CodeStepProps {
  header: ReactNode;
  sentCode: SentCode;
  codeRequest: CodeRequest;
  canChangeNumber: boolean;
}

export function CodeStep({ header, sentCode, codeRequest, canChangeNumber }: CodeStepProps) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const describeError = useSignInErrorText();
  const inputRef = useRef<OtpInputRef>(null);
  const [typedCode, setTypedCode] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [failure, setFailure] = useState<{ message: string; retryCode?: string } | null>(null);

  async function verifyCode(code: string) {
    setIsChecking(true);
    setFailure(null);
    const result = await sellerSession.verifyCode(sentCode.phone, code);
    setIsChecking(false);
    if ('value' in result) return;
    const isRetryable = result.errorCode === 'offline' || result.errorCode === 'unknown';
    if (!isRetryable) inputRef.current?.setValue('');
    setFailure({ message: describeError(result), retryCode: isRetryable ? code : undefined });
  }

  useBackButton(codeRequest.resetRequest);
  const retryCode = failure?.retryCode;

  return (
    <FormScreen header={header}>
      <View>
        <StepIntro title={t('seller.signIn.codeTitle')}>{t('seller.signIn.codeMessage')}</StepIntro>
        <View style={[styles.numberRow, styles.sentNumber]}>
          <Text variant="bodyMedium" style={styles.number}>
            {formatPhoneNumber(sentCode.phone)}
          </Text>
          {canChangeNumber && (
            <Button
              label={t('seller.signIn.changeNumber')}
              variant="link"
              onPress={codeRequest.resetRequest}
            />
          )}
        </View>
      </View>
      {/* One control for screen readers, because the library's boxes cannot be labelled. */}
      <Touchable
        accessibilityLabel={t('seller.signIn.codeLabel')}
        aria-valuetext={[...typedCode].join(' ')}
        onPress={() => inputRef.current?.focus()}
      >
        <View aria-hidden>
          <OtpInput
            ref={inputRef}
            numberOfDigits={SIGN_IN_CODE_LENGTH}
            focusColor={colors.textPrimary}
            hideStick
            onTextChange={setTypedCode}
            onFilled={(code) => void verifyCode(code)}
            textInputProps={{ accessibilityLabel: t('seller.signIn.codeLabel') }}
            textProps={{ maxFontSizeMultiplier: 1.3 }}
            theme={{
              containerStyle: styles.digits,
              pinCodeContainerStyle: styles.digitBox,
              focusedPinCodeContainerStyle: styles.focusedDigitBox,
              pinCodeTextStyle: styles.digit,
            }}
          />
        </View>
      </Touchable>
      {isChecking && (
        <View style={styles.numberRow}>
          <ActivityIndicator color={colors.accentFill} />
          <Text variant="small" aria-live="polite">
            {t('seller.signIn.checking')}
          </Text>
        </View>
      )}
      {failure && <ErrorMessage message={failure.message} />}
      {retryCode && <Button label={t('common.retry')} onPress={() => void verifyCode(retryCode)} />}
      <ResendControl sentCode={sentCode} codeRequest={codeRequest} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  numberRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  sentNumber: { marginTop: -spacing.sm },
  // About as tall as the link beside it, so that it stays in place when the link wraps.
  number: { paddingVertical: spacing.md },
  digits: { gap: spacing.sm },
  digitBox: {
    flex: 1,
    borderRadius: radius.field,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputBackground,
  },
  focusedDigitBox: { borderWidth: 2 },
  digit: { ...typography.figure, color: colors.textPrimary },
});
