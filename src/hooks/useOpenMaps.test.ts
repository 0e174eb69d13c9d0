import {mapsUrlOf} from './useOpenMaps';

const byAddress = {name: 'Fish & Co', address: '1 Mill St #2', lat: null, lng: null};
const captured = {...byAddress, lat: 38.9, lng: -77.04};

test.each([
  ['android', byAddress, 'geo:0,0?q=1%20Mill%20St%20%232'],
  ['android', captured, 'geo:38.9,-77.04?q=38.9,-77.04'],
  ['ios', byAddress, 'https://maps.apple.com/?q=1%20Mill%20St%20%232'],
  ['ios', captured, 'https://maps.apple.com/?ll=38.9,-77.04&q=Fish%20%26%20Co'],
])('on %s, %j opens %s', (os, place, url) => {
  expect(mapsUrlOf(place, os)).toBe(url);
});
