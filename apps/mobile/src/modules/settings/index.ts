export { LanguageChoice } from './components/language-choice.component';
export { ProfileFrame } from './components/profile-frame.component';
export {
  useNotificationPrompt,
  useNotify,
} from './hooks/use-notifications.hook';
export { useProfileForm } from './hooks/use-profile-form.hook';
