import {
  FEEDBACK_LENGTH,
  feedbackSchema,
  feedbackTopics,
  sendFeedback,
} from '@bookstore/domain/api/feedback';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { api } from '@/api/client';
import { EmailField } from '@/features/account/sign-in/fields';
import { useI18n } from '@/i18n/use-i18n';
import { goBack } from '@/navigation/navigate';
import { useAccount } from '@/session/account';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useZodForm } from '@/ui/form';
import { Column } from '@/ui/layout';
import { ProseField } from '@/ui/ProseField';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { useDiscardGuard } from '@/ui/use-discard-guard';

export function FeedbackScreen(): ReactNode {
  const { t, errorText } = useI18n();
  const account = useAccount();
  const { control, submitTo, watch, setValue } = useZodForm(feedbackSchema, {
    topic: 'app',
    text: '',
    wantsReply: false,
  });
  const [topic, text, wantsReply = false] = watch(['topic', 'text', 'wantsReply']);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (body: z.output<typeof feedbackSchema>) => api(sendFeedback, { body }),
  });
  useDiscardGuard(text.trim() !== '' && !isSuccess);

  function chooseReply(isWanted: boolean): void {
    setValue('wantsReply', isWanted);
    // An empty address fails the schema, and a missing one does not.
    setValue('email', isWanted && !account ? '' : undefined);
  }

  if (isSuccess) {
    return (
      <Screen title={t('feedback.title')}>
        <EmptyState
          icon={MailCheck}
          isSuccess
          title={t('feedback.thanks')}
          message={t(wantsReply ? 'feedback.thanksReply' : 'feedback.thanksMessage')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {error && <Banner tone="error" text={errorText(error)} />}
      <Button label={t('feedback.send')} loading={isPending} onPress={submitTo({ mutate, isPending })} />
    </>
  );

  return (
    <Screen title={t('feedback.title')} footer={footer}>
      <Text color="muted">{t('feedback.intro')}</Text>
      <Segmented
        label={t('feedback.topic')}
        options={feedbackTopics.map((value) => ({ value, label: t(`feedback.topics.${value}`) }))}
        value={topic}
        onChange={(value) => setValue('topic', value)}
      />
      <ProseField control={control} name="text" label={t('feedback.text')} length={FEEDBACK_LENGTH} />
      <Column>
        <Toggle
          label={t('feedback.wantsReply')}
          detail={account?.email}
          value={wantsReply}
          onChange={chooseReply}
        />
        {wantsReply && !account && <EmailField control={control} name="email" />}
      </Column>
    </Screen>
  );
}
