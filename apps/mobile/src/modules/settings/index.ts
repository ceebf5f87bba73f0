export { LanguageChoice } from './components/language-choice.component';
export { ProfileFields } from './components/profile-fields.component';
export { ProfileSubmit } from './components/profile-submit.component';
export { useNotificationPrompt } from './hooks/use-notification-prompt.hook';
export { useNotify } from './hooks/use-notify.hook';
export { useProfileForm } from './hooks/use-profile-form.hook';
