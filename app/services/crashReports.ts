import Bugsnag from '@bugsnag/expo';
import { withoutPersonalData } from './withoutPersonalData';

/** Starts Bugsnag, and returns the way to report an error that the app caught itself. */
export function startCrashReports(apiKey: string): (error: Error) => void {
  Bugsnag.start({
    apiKey,
    // Console and network breadcrumbs would carry addresses, codes and tokens. State breadcrumbs start NetInfo,
    // which on iOS then probes a Google address every minute.
    enabledBreadcrumbTypes: [],
    onError: (event) => {
      for (const error of event.errors) error.errorMessage = withoutPersonalData(error.errorMessage);
    },
  });
  return (error) => Bugsnag.notify(error);
}
