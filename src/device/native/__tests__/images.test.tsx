import { ImageManipulator } from 'expo-image-manipulator';

import { images } from '../images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

let operations;
let context;
let image;

beforeEach(() => {
  operations = [];
  const createOperation = (name) => (argument) => operations.push([name, argument]);
  image = {
    width: 300,
    height: 400,
    saveAsync: async () => ({ uri: 'file:///cache/out.jpg', width: 300, height: 400 }),
    release: jest.fn(),
  };
  context = {
    rotate: createOperation('rotate'),
    crop: createOperation('crop'),
    resize: createOperation('resize'),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
});

it('rotates, then crops, then resizes', async () => {
  await images.transform('file:///in.heic', {
    resize: { width: 300, height: 400 },
    crop: { x: 10, y: 20, width: 600, height: 800 },
    rotation: 90,
  });
  expect(operations).toEqual([
    ['rotate', 90],
    ['crop', { originX: 10, originY: 20, width: 600, height: 800 }],
    ['resize', { width: 300, height: 400 }],
  ]);
});

it('releases the bitmap after reading its size', async () => {
  expect(await images.getSize('file:///in.jpg')).toEqual({ width: 300, height: 400 });
  expect(image.release).toHaveBeenCalled();
});

it('releases the context when decoding fails', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(images.getSize('file:///in.txt')).rejects.toThrow();
  expect(context.release).toHaveBeenCalled();
});
