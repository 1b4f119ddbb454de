interface UrlSource {
  subscribeToUrls: (listener: (url: string) => void) => () => void;
  /** With no subscriber, `url` is held for the next one, like a URL that launches the app. */
  emitUrl: (url: string) => void;
}

export function createUrlSource(): UrlSource {
  let subscriber: ((url: string) => void) | null = null;
  const launchUrls: string[] = [];

  return {
    subscribeToUrls: (listener) => {
      subscriber = listener;
      launchUrls.splice(0).forEach((url) => listener(url));
      return () => {
        subscriber = null;
      };
    },
    emitUrl: (url) => {
      if (subscriber) subscriber(url);
      else launchUrls.push(url);
    },
  };
}
