import { ExpoRoot } from 'expo-router';

// Fast Refresh runs this module again when a route changes, so it must have no side effect.
export function AppRouter() {
  return <ExpoRoot context={require.context('../app', true, /\.jsx?$/)} />;
}
