import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from '../../src/device/native/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('the limit holds when the system picker ignores it', async () => {
  const assets = ['a', 'b', 'c'].map((name) => ({
    uri: `file:///${name}.jpg`,
    fileName: `${name}.jpg`,
    type: 'image/jpeg',
  }));
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

  const result = await imagePicker.pickImages({ source: 'library', limit: 2 });

  expect(result).toEqual({ status: 'picked', images: assets.slice(0, 2) });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('the response %j is reported as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await imagePicker.pickImages({ source: 'camera', limit: 1 })).toEqual({ status });
});
