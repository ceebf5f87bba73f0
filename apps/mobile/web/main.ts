import { AppRegistry, TextInput, type RootTag } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/app/app.component';
import { i18n } from '../src/shared/i18n';

// The bottom sheet's input calls this, which react-native-web has only under
// its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

function declareLanguage(): void {
  document.documentElement.lang = i18n.language;
}
declareLanguage();
i18n.on('languageChanged', declareLanguage);

// The map draws each letter once, with whatever font has loaded by then.
await Promise.allSettled([...document.fonts].map(font => font.load()));

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('phone') as unknown as RootTag,
});
