export { LanguageSwitch } from './LanguageSwitch';
export { Loaded } from './Loaded';
export { OnlineButton } from './OnlineButton';
export { Page } from './Page';
