import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { PhoneCameraView } from './PhoneCameraView';

const mockPhotoOutput = { capturePhotoToFile: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: () => mockPhotoOutput,
}));

function renderCamera(props) {
  render(<PhoneCameraView isActive onUnavailable={() => {}} {...props} />);
  return screen.UNSAFE_getByType('Camera').props;
}

it('connects the photo output to the back camera', () => {
  expect(renderCamera()).toMatchObject({ device: 'back', outputs: [mockPhotoOutput] });
});

it('stops the camera while it is inactive', () => {
  expect(renderCamera({ isActive: false }).isActive).toBe(false);
});

it('resolves a photo to a file URI', async () => {
  mockPhotoOutput.capturePhotoToFile.mockResolvedValue({ filePath: '/tmp/photo 1.jpg' });
  const ref = createRef();
  renderCamera({ ref });

  expect(await ref.current.takePhoto()).toBe('file:///tmp/photo%201.jpg');
});

it('reports a session error as an unavailable camera', () => {
  const onUnavailable = jest.fn();

  renderCamera({ onUnavailable }).onError(new Error('No back camera'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
