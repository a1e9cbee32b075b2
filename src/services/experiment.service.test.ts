import { createExperiment } from '@/domain/experiment';
import { listDates, shiftDate } from '@/domain/time';
import { getPastDate, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import {
  answerNight,
  findCurrentExperiment,
  findExperiment,
  findExperimentOnNight,
  findRunningExperiment,
  listExperimentIds,
  startExperiment,
  stopExperiment,
} from './experiment.service';
import { deleteTag, findOrCreateTag, renameTag } from './tag.service';

const FIRST_NIGHT = shiftDate(TODAY, 1);
const FINAL_NIGHT = shiftDate(TODAY, 14);
const PLAN = { label: 'Cool bedroom', metric: 'deepMin', avoidedTagId: null };

function startOnPhone() {
  const phone = new TestPhone();
  const coffee = findOrCreateTag(phone.journal, 'Coffee', phone.now);
  startExperiment(phone.view, { ...PLAN, avoidedTagId: coffee.id }, phone.now);
  const [id] = listExperimentIds(phone.view);
  const saveAnswer = (nightId, answer) =>
    answerNight(phone.journal, id, { nightId, answer }, phone.now);
  return { phone, coffee, id, saveAnswer };
}

test('an experiment covers the 14 nights from tonight', () => {
  const { phone, id } = startOnPhone();
  const coveredIds = listDates({ start: TODAY, end: shiftDate(TODAY, 20) }).filter(
    (nightId) => findExperimentOnNight(phone.journal, nightId)?.id === id,
  );
  expect(coveredIds).toEqual(listDates({ start: FIRST_NIGHT, end: FINAL_NIGHT }));
});

test('an answer can be removed', () => {
  const { phone, id, saveAnswer } = startOnPhone();
  saveAnswer(FIRST_NIGHT, true);
  saveAnswer(FIRST_NIGHT, null);
  expect(findExperiment(phone.view, id).nights[0].answer).toBeNull();
});

describe('a night that was answered yes and has the avoided tag', () => {
  function createTaggedNight() {
    const started = startOnPhone();
    started.saveAnswer(FIRST_NIGHT, true);
    started.phone.saveNote(FIRST_NIGHT, ['Coffee']);
    return started;
  }

  test('counts as no', () => {
    const { phone, id } = createTaggedNight();
    expect(findExperiment(phone.view, id).nights[0].answer).toBe(false);
  });

  test('counts as no after the tag is renamed', () => {
    const { phone, id, coffee } = createTaggedNight();
    renameTag(phone.journal, coffee, 'Caffeine');
    expect(findExperiment(phone.view, id).nights[0].answer).toBe(false);
  });

  test('counts as no after the tag is deleted', async () => {
    const { phone, id, coffee } = createTaggedNight();
    await deleteTag(phone.journal, coffee.id);
    expect(findExperiment(phone.view, id).nights[0].answer).toBe(false);
  });
});

describe('on the last morning', () => {
  test('the result waits for the answer', () => {
    const { phone } = startOnPhone();
    phone.advanceDays(14);
    expect(findCurrentExperiment(phone.view).result).toBeNull();
  });

  test('the result waits for the sleep of a night answered yes', () => {
    const { phone, saveAnswer } = startOnPhone();
    phone.advanceDays(14);
    saveAnswer(FINAL_NIGHT, true);
    expect(findCurrentExperiment(phone.view).result).toBeNull();
  });

  test('a no ends the experiment', () => {
    const { phone, saveAnswer } = startOnPhone();
    phone.advanceDays(14);
    saveAnswer(FINAL_NIGHT, false);
    expect(findCurrentExperiment(phone.view).result.kind).toBe('tooFewAnswers');
  });
});

test('an unanswered experiment ends a day after its final night', () => {
  const { phone } = startOnPhone();
  phone.advanceDays(15);
  expect(findRunningExperiment(phone.view)).toBeUndefined();
});

test('an unseen result is no longer current 15 days after the end', () => {
  const { phone } = startOnPhone();
  phone.advanceDays(14 + 15);
  expect(findCurrentExperiment(phone.view)).toBeUndefined();
});

test('a night that is left out does not count in the result', async () => {
  const { phone, id, saveAnswer } = startOnPhone();
  phone.advanceDays(15);
  phone.setWatchNights(listDates({ start: getPastDate(9), end: FINAL_NIGHT }));
  await phone.sync();
  for (const nightId of listDates({ start: FIRST_NIGHT, end: FINAL_NIGHT }))
    saveAnswer(nightId, true);
  phone.journal.tables.exclusions.setRow(FIRST_NIGHT, { isExcluded: true, updatedAt: phone.now });
  expect(findExperiment(phone.view, id).result.comparison).toMatchObject({
    taggedNightCount: 13,
    untaggedNightCount: 10,
  });
});

test('stopping keeps the nights so far', () => {
  const { phone, id } = startOnPhone();
  phone.advanceDays(3);
  stopExperiment(phone.view, phone.now);
  expect(findExperiment(phone.view, id).nights).toHaveLength(3);
});

test('stopping before the first night removes the experiment', () => {
  const { phone } = startOnPhone();
  stopExperiment(phone.view, phone.now);
  expect(listExperimentIds(phone.view)).toEqual([]);
});

describe('of two experiments that a restore left running', () => {
  function restoreOther(startNightId) {
    const started = startOnPhone();
    const { phone } = started;
    const other = createExperiment({ ...PLAN, label: 'Other' }, startNightId, phone.now - 1);
    phone.journal.tables.experiments.setRow(other.id, other);
    return { ...started, otherId: other.id };
  }

  test.each([getPastDate(4), FIRST_NIGHT])(
    'only the later runs, when the other began on %s',
    (start) => {
      const { phone, id } = restoreOther(start);
      const runningIds = listExperimentIds(phone.view).filter(
        (candidate) => findExperiment(phone.view, candidate).result === null,
      );
      expect(runningIds).toEqual([id]);
    },
  );

  test('the earlier ends where the later starts', () => {
    const { phone, otherId } = restoreOther(getPastDate(4));
    expect(findExperiment(phone.view, otherId).endNightId).toBe(TODAY);
  });
});

test('a restored experiment avoids the tag of the same label on the new phone', async () => {
  const { phone, id } = startOnPhone();
  const newPhone = new TestPhone();
  newPhone.saveNote(FIRST_NIGHT, ['Coffee']);
  await newPhone.restoreText(await phone.exportText());
  expect(findExperiment(newPhone.view, id).nights[0].answer).toBe(false);
});
