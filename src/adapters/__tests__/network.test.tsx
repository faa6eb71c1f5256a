import { addNetworkStateListener, NetworkStateType, type NetworkState } from 'expo-network';
import { expoNetwork } from '../network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
}));

const WIFI = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: true };
const OFFLINE = { type: NetworkStateType.NONE, isConnected: false, isInternetReachable: false };

function listReports(states: NetworkState[]) {
  const reports: boolean[] = [];
  expoNetwork.subscribe((isConnected) => reports.push(isConnected));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  states.forEach((state) => emitState(state));
  return reports;
}

test('reports a repeated state once', () => {
  expect(listReports([WIFI, WIFI, OFFLINE, OFFLINE, WIFI])).toEqual([true, false, true]);
});

test('counts a network with no internet access as connected', () => {
  expect(listReports([{ ...WIFI, isInternetReachable: false }])).toEqual([true]);
});
