import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native-svg';
import { SheetPicture } from '../Pictures';

test('a close-up states its size on screen, and is scaled back onto its box', () => {
  const box = { x: 300, y: 200, width: 64, height: 32 };
  render(<SheetPicture picture={{ uri: 'tile', box }} zoom={16} />);
  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    width: 1024,
    height: 512,
    transform: 'matrix(0.0625 0 0 0.0625 300 200)',
  });
});
