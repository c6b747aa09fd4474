import Bugsnag from '@bugsnag/expo';
import { configure } from '@react-native-community/netinfo';
import { withoutPersonalData } from './withoutPersonalData';

/** Starts Bugsnag, and returns the way to report an error that the app caught itself. */
export function startCrashReports(apiKey: string): (error: Error) => void {
  // Bugsnag always starts NetInfo, which on iOS would probe a Google address every minute.
  configure({ reachabilityShouldRun: () => false });
  Bugsnag.start({
    apiKey,
    // Console and network breadcrumbs would carry addresses, codes and tokens.
    enabledBreadcrumbTypes: [],
    onError: (event) => {
      for (const error of event.errors) error.errorMessage = withoutPersonalData(error.errorMessage);
    },
  });
  return (error) => Bugsnag.notify(error);
}
