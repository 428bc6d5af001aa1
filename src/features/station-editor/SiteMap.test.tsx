import { render, screen } from '@testing-library/react-native';

import { NativeViewsContext } from '@/components/NativeViewsContext';

import { SiteMap } from './SiteMap';

test('a build without map keys shows no map frame', () => {
  render(
    <NativeViewsContext value={{ MapPicker: null }}>
      <SiteMap position={null} onPick={jest.fn()} />
    </NativeViewsContext>,
  );
  expect(screen.toJSON()).toBeNull();
});
