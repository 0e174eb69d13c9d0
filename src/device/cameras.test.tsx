import {renderAsync, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {lens} from '../../tests/native/fakes/camera';
import {files} from '../../tests/native/fakes/files';
import {PhotoCamera} from './PhotoCamera';
import {photos} from './photos';
import {Scanner} from './Scanner';

const onCodes = jest.fn();
const onError = jest.fn();
const photoCamera = createRef();
beforeEach(jest.clearAllMocks);

const keg = {rawValue: 'KEG-17'};
const scannedTexts = () => onCodes.mock.calls.flatMap(([codes]) => codes.map(code => code.text));

/** A count's scanner, and any other camera that is open over it. */
function Count({children, ...props}) {
  return (
    <>
      <Scanner isActive isTorchOn={false} onCodes={onCodes} onError={onError} {...props} />
      {children}
    </>
  );
}

test('a frame’s readable codes come together, with the domain’s names for their kinds', async () => {
  await renderAsync(<Count />);

  await lens.sees(
    {format: 'upc-a', rawValue: '884912129741'},
    {format: 'qr-code', rawValue: 'KEG-17'},
    {format: 'data-matrix', rawValue: undefined},
    {format: 'unknown', rawValue: '17'},
  );

  expect(onCodes).toHaveBeenCalledWith([
    {symbology: 'upc-a', text: '884912129741'},
    {symbology: 'qr', text: 'KEG-17'},
  ]);
});

const wallOfCases = [
  {rawValue: 'above', down: 0.3},
  {rawValue: 'left', across: 0.1, down: 0.4},
  {rawValue: 'right', across: 0.9, down: 0.6},
  {rawValue: 'below', down: 0.7},
];

test('of a wall of cases, only those that the panel shows are scanned', async () => {
  await renderAsync(<Count />);

  await lens.sees(...wallOfCases);

  expect(scannedTexts()).toEqual(['left', 'right']);
});

test('a tilted phone scans the same cases', async () => {
  lens.tilt();
  await renderAsync(<Count />);

  await lens.sees(...wallOfCases);

  expect(scannedTexts()).toEqual(['left', 'right']);
});

test('a frame that was still being read when the scanner paused is dropped', async () => {
  await renderAsync(<Count />);
  const finishReading = lens.startReading(keg);

  await screen.rerenderAsync(<Count isActive={false} />);
  await finishReading();

  expect(onCodes).not.toHaveBeenCalled();
});

test.each([
  ['a photo, while it was paused', false, <PhotoCamera ref={photoCamera} />],
  ['a photo, while it was active', true, <PhotoCamera ref={photoCamera} />],
  ['another scanner', false, <Count onCodes={() => {}} />],
])('the scanner works again after %s', async (_name, isActive, otherCamera) => {
  await renderAsync(<Count />);
  await screen.rerenderAsync(<Count isActive={isActive}>{otherCamera}</Count>);
  await screen.rerenderAsync(<Count />);

  await lens.sees(keg);

  expect(scannedTexts()).toEqual(['KEG-17']);
});

test('a screen that closes late doesn’t take the camera from the one that it returns to', async () => {
  const screens = isBack => (
    <Count isActive={isBack}>
      <Count isActive={!isBack} onCodes={() => {}} />
    </Count>
  );
  await renderAsync(screens(false));
  await screen.rerenderAsync(screens(true));
  await screen.rerenderAsync(<Count />);

  await lens.sees(keg);

  expect(scannedTexts()).toEqual(['KEG-17']);
});

test('the torch waits for the camera to run', async () => {
  await renderAsync(<Count isTorchOn />);

  expect(lens.isTorchOn()).toBe(true);
  expect(onError).not.toHaveBeenCalled();
});

test('a camera that won’t start is reported', async () => {
  lens.refuse(new Error('No back camera'));

  await renderAsync(<Count />);

  expect(onError).toHaveBeenCalledWith(new Error('No back camera'));
});

async function takePhotoOverCount() {
  await renderAsync(
    <Count>
      <PhotoCamera ref={photoCamera} />
    </Count>,
  );
  await photoCamera.current.take('note');
}

test('a photo is kept as a JPEG of at most 1,600 px, to be shown and sent', async () => {
  await takePhotoOverCount();

  expect(files.textAt(photos.uriOf('note'))).toBe('jpg 1200x1600');
  expect(Buffer.from(await photos.read('note')).toString()).toBe('jpg 1200x1600');
});

test('a photo can be removed twice', async () => {
  await takePhotoOverCount();

  await photos.remove('note');
  await photos.remove('note');

  expect(files.paths()).toEqual([]);
});
