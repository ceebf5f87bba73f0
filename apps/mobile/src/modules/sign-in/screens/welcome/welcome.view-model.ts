import { codeRequestSchema } from '@cargo-ride/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { openLink } from '../../../../core/device/links';
import { serviceQuery } from '../../../../core/query/service.query';
import { sessionSlice } from '../../../../core/session/session.slice';
import type { Farewell } from '../../../../core/storage/stored-slice';
import { useLanguage } from '../../../../shared/i18n';
import { useAppSelector } from '../../../../store/hooks';
import { useAttempt, type AttemptStatus } from '../../hooks/use-attempt.hook';
import { sendCode } from '../../repositories/sign-in.repository';

const schema = codeRequestSchema.pick({ phone: true });

interface WelcomeViewModel {
  control: Control<{ phone: string }>;
  submit: () => void;
  sending: AttemptStatus;
  isDemo: boolean;
  farewell?: Farewell;
  openPrivacyPolicy?: () => void;
}

export function useWelcomeViewModel(): WelcomeViewModel {
  const navigation = useNavigation();
  const language = useLanguage();
  const { demo, operator } = useQuery(serviceQuery()).data ?? {};
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { phone: '' },
  });
  const sending = useAttempt(sendCode, {
    onSuccess: ({ phone }) => navigation.navigate('Code', { phone }),
  });

  return {
    control,
    submit: handleSubmit(({ phone }) => sending.run({ phone, language })),
    sending,
    isDemo: !!demo,
    farewell: useAppSelector(sessionSlice.selectors.farewell),
    openPrivacyPolicy: operator && (() => openLink(operator.privacyUrl)),
  };
}
