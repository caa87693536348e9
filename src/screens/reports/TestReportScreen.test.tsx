import { AppError, DAY_MS, MINUTE_MS } from '@lamplight/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import {
  createReportServices,
  OPEN_TEST,
  RANKED_TEST,
  REPORT,
} from '../../../tests/support/reportFixtures';
import { TestReportScreen } from './TestReportScreen';

// The list measures itself on animation frames, which would otherwise run outside `act`.
jest.useFakeTimers();

const ATTEMPT = {
  status: 'submitted',
  startedAt: 0,
  submittedAt: 5 * MINUTE_MS,
  correctCount: 1,
  wrongCount: 1,
};
const RESULTS = [
  { studentId: 'zoya', studentName: 'Zoya Khan', attempt: { ...ATTEMPT, score: 3, rank: 1 } },
  { studentId: 'asha', studentName: 'Asha Verma', attempt: { ...ATTEMPT, score: -2, rank: 2 } },
  { studentId: 'ravi', studentName: 'Ravi Patel', attempt: null },
];

function renderReport(services, listTestResults = async () => ({ results: RESULTS })) {
  return renderWithServices(<TestReportScreen route={{ params: { testId: 'mock' } }} />, {
    profile: { role: 'teacher' },
    services: {
      ...createReportServices(),
      callFunction: async name =>
        name === 'listTestResults' ? listTestResults() : { serverTime: Date.now() },
      ...services,
    },
  });
}

const selectPill = async name => fireEvent.press(await screen.findByRole('radio', { name }));

describe('before ranking', () => {
  it('shows how many have started and submitted', async () => {
    await renderReport(createReportServices(OPEN_TEST, null));

    expect(await screen.findByLabelText('Started: 9/12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Submitted: 6')).toBeOnTheScreen();
  });

  it('shows the opening time of an upcoming test', async () => {
    const test = { ...OPEN_TEST, opensAt: Date.now() + DAY_MS, closesAt: Date.now() + 2 * DAY_MS };
    await renderReport(createReportServices(test, null));

    expect(await screen.findByText(/^Opens tomorrow/)).toBeOnTheScreen();
  });

  it('offers no export', async () => {
    await renderReport(createReportServices(OPEN_TEST, null));
    await screen.findByText('Open now');

    expect(screen.queryByRole('button', { name: 'Export results' })).toBeNull();
  });
});

describe('overview', () => {
  it('counts absentees in the size of the batch', async () => {
    await renderReport();

    expect(await screen.findByLabelText('Took the test: 10/12')).toBeOnTheScreen();
  });

  it('describes the bin of negative scores', async () => {
    await renderReport();

    expect(await screen.findByLabelText('3 students below zero')).toBeOnTheScreen();
  });

  it('flags a doubtful key', async () => {
    await renderReport();

    expect(
      await screen.findByText('Most of your top scorers chose C. The key says A.'),
    ).toBeOnTheScreen();
  });

  it('says that a regrade is running', async () => {
    await renderReport(createReportServices({ ...RANKED_TEST, status: 'closed' }));

    expect(await screen.findByText(/^Regrading now/)).toBeOnTheScreen();
  });

  it('offers to copy a ranked test', async () => {
    await renderReport();

    fireEvent.press(await screen.findByRole('button', { name: 'Copy to a batch' }));

    expect(await screen.findByRole('button', { name: 'Create copy' })).toBeOnTheScreen();
  });

  it('says that nobody took the test', async () => {
    const report = { ...REPORT, attemptCount: 0, averageScore: null };
    await renderReport(createReportServices(RANKED_TEST, report));

    expect(await screen.findByText('Nobody took this test')).toBeOnTheScreen();
  });
});

it('filters the questions by doubtful key', async () => {
  await renderReport();
  await selectPill('Questions');

  await selectPill('Check the key');

  expect(await screen.findByText('Text of q2')).toBeOnTheScreen();
  expect(screen.queryByText('Text of q1')).toBeNull();
});

describe('students', () => {
  it('shows the rank and a negative score', async () => {
    await renderReport();

    await selectPill('Students');

    expect(await screen.findByLabelText(/^Asha Verma, rank 2, score −2/)).toBeOnTheScreen();
  });

  it('lists the absentees', async () => {
    await renderReport();
    await selectPill('Students');

    await selectPill('Absent 1');

    expect(await screen.findByText('Ravi Patel')).toBeOnTheScreen();
  });

  it('searches by name', async () => {
    await renderReport();
    await selectPill('Students');
    await screen.findByText('Zoya Khan');

    fireEvent.changeText(screen.getByLabelText('Search by name'), ' VERMA');

    expect(screen.getByText('Asha Verma')).toBeOnTheScreen();
    expect(screen.queryByText('Zoya Khan')).toBeNull();
  });

  it('offers Retry when the list fails to load', async () => {
    await renderReport({}, () => Promise.reject(new AppError('unknown', 'failed')));

    await selectPill('Students');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it('shares the results as a CSV file', async () => {
  const shareFile = jest.fn(async () => undefined);
  await renderReport({ shareSheet: { shareFile } });

  fireEvent.press(await screen.findByRole('button', { name: 'Export results' }));

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: 'Mock 8 - NORCET Morning.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('2,Asha Verma,Submitted,-2,8'),
    }),
  );
});
