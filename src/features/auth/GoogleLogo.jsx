import { Image } from 'expo-image';

/** The four-color G, which Google's branding rules require on a sign-in button. */
export function GoogleLogo() {
  return (
    <Image
      accessibilityLabel=""
      source={require('../../../assets/images/google-logo.svg')}
      style={{ width: 20, height: 20 }}
    />
  );
}
