import { screen, userEvent } from '@testing-library/react-native';
import {
  freeLookQuestion,
  hindiFreeLookQuestion,
} from '../../../../dev/fake-server/fixtures/questions';
import { buildAttempt } from '../../../../test/support/attemptBuilders';
import { createFakePlatform } from '../../../../test/support/fakePlatform';
import { pressButton } from '../../../../test/support/pressButton';
import { renderScreen } from '../../../../test/support/renderScreen';
import { UNANSWERED } from '../attempts';

async function selectOption(label: string | RegExp) {
  await userEvent.press(await screen.findByLabelText(label));
}

async function startMockTest() {
  await renderScreen('Exam', { params: { exam: 'life' }, isSignedIn: true });
  await pressButton('Start mock test');
  await pressButton('Begin');
  await screen.findByText('Question 1 of 2');
}

describe('Exam', () => {
  it('loads on retry after a server error', async () => {
    const platform = createFakePlatform();
    const restoreRoute = platform.server.failRoute('get', '/questions');
    await renderScreen('Exam', { params: { exam: 'life' }, platform });
    await screen.findByLabelText('Try again');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Policy conditions')).toBeVisible();
  });

  it('offers no test for an exam without questions', async () => {
    await renderScreen('Exam', { params: { exam: 'mf' } });

    expect(await screen.findByText('No questions yet')).toBeVisible();
    expect(screen.queryByLabelText('Start mock test')).toBeNull();
  });

  it('practises in the chosen question language', async () => {
    await renderScreen('Exam', { params: { exam: 'life' } });

    await selectOption('हिन्दी');
    await pressButton(/^Policy conditions/);

    expect(await screen.findByText(hindiFreeLookQuestion.text)).toBeVisible();
  });
});

describe('Practice', () => {
  const params = {
    exam: 'life',
    scope: { kind: 'chapter', chapterId: 'conditions' },
  } as const;

  it('shows the key and the explanation after a wrong answer', async () => {
    await renderScreen('Practice', { params });

    await selectOption('15 days');

    expect(
      await screen.findByLabelText('30 days · Correct answer'),
    ).toBeVisible();
    expect(screen.getByText(freeLookQuestion.explanation)).toBeVisible();
  });

  it('takes only one answer per question', async () => {
    await renderScreen('Practice', { params });

    await selectOption('15 days');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('shows a failed save and keeps the round open for a retry', async () => {
    const platform = await renderScreen('Practice', { params });
    await screen.findByText(freeLookQuestion.text);
    const setItem = jest
      .spyOn(platform.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('Storage is full'));
    await selectOption('30 days');
    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    setItem.mockRestore();

    await pressButton('See result');

    expect(await screen.findByLabelText('1 of 1 correct')).toBeVisible();
  });

  it('says when there are no mistakes to retry', async () => {
    await renderScreen('Practice', {
      params: { exam: 'life', scope: { kind: 'mistakes' } },
    });

    expect(await screen.findByText('No mistakes to retry')).toBeVisible();
  });
});

describe('MockTest', () => {
  it('hides the explanation after an answer', async () => {
    await startMockTest();

    await selectOption(/^(30 days|IRDAI)$/);

    expect(await screen.findByRole('radio', { checked: true })).toBeVisible();
    expect(screen.queryByText('Explanation')).toBeNull();
  });

  it('shows answered and marked questions in the palette', async () => {
    await startMockTest();
    await selectOption(/^(30 days|IRDAI)$/);
    await selectOption('Mark for review');

    await pressButton('All questions');

    expect(
      await screen.findByLabelText('Question 1 of 2 · Answered · Marked'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Question 2 of 2 · Unanswered'),
    ).toBeOnTheScreen();
  });

  it('scores a cleared answer as skipped', async () => {
    await startMockTest();
    await selectOption(/^(30 days|IRDAI)$/);
    await pressButton('Clear answer');
    await pressButton('Next');

    await pressButton('Submit test');
    await pressButton('Submit');

    expect(await screen.findByLabelText('Skipped: 2')).toBeVisible();
  });
});

describe('past attempts', () => {
  const attempt = buildAttempt([0, 1, UNANSWERED]);
  const options = {
    isSignedIn: true,
    records: { attempt: [attempt] },
    params: { attemptId: attempt.id },
  };

  it('shows the result against the pass mark', async () => {
    await renderScreen('AttemptResult', options);

    expect(await screen.findByText('Not passed')).toBeVisible();
    expect(screen.getByText('Pass mark: 2 of 3 (35%)')).toBeVisible();
  });

  it('offers no review of an attempt without a copy of its questions', async () => {
    await renderScreen('AttemptResult', {
      ...options,
      records: { attempt: [{ ...attempt, questions: [] }] },
    });

    expect(await screen.findByLabelText('1 of 3 correct')).toBeVisible();
    expect(screen.queryByLabelText('Review answers')).toBeNull();
  });

  it('filters the review to the wrong answers', async () => {
    await renderScreen('AttemptReview', options);

    await selectOption('Wrong 1');

    expect(
      await screen.findByLabelText('q1 B · Your answer'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Question q0?')).toBeNull();
  });

  it('limits the history to the chosen exam', async () => {
    await renderScreen('AttemptHistory', {
      ...options,
      params: { exam: 'banking' },
    });

    expect(await screen.findByText('No results yet')).toBeVisible();
  });

  it('says when an attempt does not exist', async () => {
    await renderScreen('AttemptResult', { params: { attemptId: attempt.id } });

    expect(await screen.findByText('This result isn’t here')).toBeVisible();
  });
});
