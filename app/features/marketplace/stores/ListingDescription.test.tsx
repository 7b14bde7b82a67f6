import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { ListingDescription } from './ListingDescription';

describe('ListingDescription', () => {
  it('never truncates a short description', async () => {
    await renderScreen(() => <ListingDescription description="Fresh bread." />);

    expect(screen.getByText('Fresh bread.').props.numberOfLines).toBeUndefined();
  });

  it('truncates a long description until Read more is pressed', async () => {
    await renderScreen(() => <ListingDescription description={'Fresh bread. '.repeat(40)} />);
    expect(screen.getByText(/Fresh bread/)).toHaveProp('numberOfLines', 4);

    await pressControl('Read more');

    expect(screen.getByText(/Fresh bread/).props.numberOfLines).toBeUndefined();
  });
});
