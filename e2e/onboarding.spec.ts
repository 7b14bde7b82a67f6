import { getButton, launchFreshInstall, relaunchApp } from './support/app';
import { expect, test } from './support/test';

const CARD_TITLES = ['كل ما تشتاق إليه قريب منك', 'اسأل بلهجتك', 'خصومات وهدايا من جيرانك', 'لديك متجر؟ أضفه مجانًا'];

function getCardTitle(page, cardIndex) {
  return page.getByRole('heading', { name: CARD_TITLES[cardIndex] });
}

test('acceptance check 1: the tutorial appears on a fresh install, and not after Done and a relaunch', async ({
  page,
}) => {
  await launchFreshInstall(page);
  for (const [cardIndex, buttonLabel] of ['التالي', 'التالي', 'التالي', 'تم'].entries()) {
    await expect(getCardTitle(page, cardIndex)).toBeInViewport({ ratio: 1 });
    await getButton(page, buttonLabel).click();
  }
  await getButton(page, 'Allow').click();
  await expect(getButton(page, 'برلين')).toBeVisible();

  await relaunchApp(page);

  await expect(page.getByRole('heading', { name: 'متاجر قريبة منك' })).toBeVisible();
  await expect(getCardTitle(page, 0)).toBeHidden();
});
