import { addEventListener } from 'expo-linking';
import { createDeviceIncomingLinks } from './deviceIncomingLinks';

let mockLatestUrl: string | null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL: () => {
    mockLatestUrl = null;
  },
}));

function subscribeToLinks() {
  const receivedUrls: string[] = [];
  createDeviceIncomingLinks().subscribeToLinks((url) => receivedUrls.push(url));
  return receivedUrls;
}

function emitUrl(url: string) {
  mockLatestUrl = url;
  jest.mocked(addEventListener).mock.lastCall[1]({ url });
}

beforeEach(() => {
  mockLatestUrl = null;
});

it('delivers the URL that launched the app', () => {
  mockLatestUrl = 'sheaf://habits';

  expect(subscribeToLinks()).toEqual(['sheaf://habits']);
});

it('delivers a URL each time that it is opened', () => {
  const receivedUrls = subscribeToLinks();

  emitUrl('sheaf://habits');
  emitUrl('sheaf://habits');

  expect(receivedUrls).toEqual(['sheaf://habits', 'sheaf://habits']);
});

it('does not repeat a delivered URL to a later subscriber', () => {
  subscribeToLinks();
  emitUrl('sheaf://habits');

  expect(subscribeToLinks()).toEqual([]);
});

it.each(['file:///Inbox/Trip.sheaf', 'content://downloads/7'])(
  'leaves %s to FileExchange',
  (url) => {
    mockLatestUrl = url;

    expect(subscribeToLinks()).toEqual([]);
    expect(mockLatestUrl).toBe(url);
  },
);
