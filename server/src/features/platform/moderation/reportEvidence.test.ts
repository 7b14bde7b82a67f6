import { beforeEach, describe, expect, it } from 'vitest';

import { createAdmin, listAdminEntries, postAdminAction } from '../../../../test/factories/admins.ts';
import { createRating, createRatingTarget } from '../../../../test/factories/ratings.ts';
import { database } from '../../../../test/testServer.ts';
import { raiseReport } from './automaticReports.ts';

let admin, owner, target, rating, report;

function reportRating() {
  return owner.api.post('/reports').send({ targetType: 'rating', targetId: rating.id, reason: 'spam' }).expect(204);
}

function editRating() {
  return rating.author.api
    .post('/ratings')
    .send({ ...target, stars: 4, text: 'Fine' })
    .expect(200);
}

async function listReportedTexts(status = 'open') {
  const reports = await listAdminEntries(admin, 'reports', { status });
  return reports.map(entry => entry.target.text);
}

beforeEach(async () => {
  admin = await createAdmin();
  ({ owner, target } = await createRatingTarget());
  rating = await createRating(target, { text: 'Buy from me' });
  await reportRating();
  [report] = await listAdminEntries(admin, 'reports');
});

describe('after an edit of the target', () => {
  beforeEach(async () => {
    await editRating();
  });

  it('shows the reported text beside the present one', async () => {
    expect(await listAdminEntries(admin, 'reports')).toMatchObject([
      { target: { text: 'Buy from me', currentText: 'Fine' } },
    ]);
  });

  it('keeps both versions when the same member reports it again', async () => {
    await reportRating();

    expect((await listReportedTexts()).toSorted()).toEqual(['Buy from me', 'Fine']);
  });

  it('audits the hiding with the reported text', async () => {
    await postAdminAction(admin, 'ratings', rating.id, 'hide');

    expect(await listAdminEntries(admin, 'actions')).toMatchObject([{ targetTitle: 'Buy from me' }]);
  });
});

describe('after the deletion of the target', () => {
  beforeEach(async () => {
    await rating.author.api.delete(`/ratings/${rating.id}`).expect(204);
  });

  it('keeps the report', async () => {
    expect(await listAdminEntries(admin, 'reports')).toMatchObject([
      { target: { text: 'Buy from me', isDeleted: true } },
    ]);
  });

  it('audits the decision with the reported text', async () => {
    await postAdminAction(admin, 'reports', report.id, 'resolve');

    expect(await listAdminEntries(admin, 'actions')).toMatchObject([{ targetTitle: 'Buy from me' }]);
  });
});

describe("the deletion of the author's account", () => {
  it('leaves the text of an open report', async () => {
    await rating.author.api.delete('/me').expect(204);

    expect(await listReportedTexts()).toEqual(['Buy from me']);
  });

  it('erases the text once the report is decided', async () => {
    await rating.author.api.delete('/me').expect(204);

    await postAdminAction(admin, 'reports', report.id, 'resolve');

    expect(await listReportedTexts('closed')).toEqual([null]);
  });

  it('erases the text of a decided report and of its audit entry', async () => {
    await postAdminAction(admin, 'ratings', rating.id, 'hide');

    await rating.author.api.delete('/me').expect(204);

    expect(await listReportedTexts('closed')).toEqual([null]);
    expect(await listAdminEntries(admin, 'actions')).toMatchObject([{ targetTitle: null }]);
  });
});

describe('raiseReport', () => {
  it('opens one report for a target and a reason', async () => {
    const automaticReport = { targetType: 'rating', targetId: rating.id, reason: 'link' };

    await raiseReport(database, automaticReport, new Date());
    await raiseReport(database, automaticReport, new Date());

    const reports = await listAdminEntries(admin, 'reports');
    expect(reports.filter(entry => entry.isAutomatic)).toMatchObject([
      { reason: 'link', target: { text: 'Buy from me' } },
    ]);
  });
});
