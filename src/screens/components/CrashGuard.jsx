import { ErrorBoundary } from 'react-error-boundary'

import { CrashScreen } from './CrashScreen'

/** Keeps a crash to the screen that it happened in. The store lives outside, so saving and syncing go on. */
export function CrashGuard ({ navigation, children }) {
  const showCrash = ({ resetErrorBoundary }) =>
    <CrashScreen onReopen={resetErrorBoundary} onBack={navigation?.canGoBack() ? () => navigation.goBack() : undefined} />

  return <ErrorBoundary fallbackRender={showCrash}>{children}</ErrorBoundary>
}
