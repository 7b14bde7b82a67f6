import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { Button } from '../../../ui/Button';
import { FilterChips } from './FilterChips';

function ChipsWithTextFilterButton() {
  const [textFilterNames, setTextFilterNames] = useState([]);
  return (
    <>
      <FilterChips textFilterNames={textFilterNames} />
      <Button label="Set the text filter" onPress={() => setTextFilterNames(['open'])} />
    </>
  );
}

describe('FilterChips', () => {
  it.each([
    ['Open now', 'open'],
    ['Has offer', 'offers'],
  ])('omits "%s" when the search text sets the filter %s', async (label, textFilterName) => {
    await renderScreen(() => <FilterChips textFilterNames={[textFilterName]} />);

    expect(screen.queryByRole('button', { name: label })).toBeNull();
  });

  it('keeps a selected "Open now" when the search text also sets it', async () => {
    await renderScreen(ChipsWithTextFilterButton);
    await pressControl('Open now');

    await pressControl('Set the text filter');

    expect(screen.getByRole('button', { name: 'Open now' })).toBeSelected();
  });
});
