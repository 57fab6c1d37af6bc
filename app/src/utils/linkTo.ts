import { Linking, Platform, type TextProps } from 'react-native';

/** Makes a text a link. On the web it is a real anchor, which the keyboard and context menu know. */
export const linkTo = (href: string): TextProps => ({
  role: 'link',
  ...(Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => Linking.openURL(href).catch(console.warn) }),
});
