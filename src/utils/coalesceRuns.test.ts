import { coalesceRuns } from './coalesceRuns';

describe('coalesceRuns', () => {
  it('shares one further run among the calls made during a run', async () => {
    const task = jest.fn().mockResolvedValue(undefined);
    const runTask = coalesceRuns(task);

    const runs = [runTask(), runTask(), runTask()];
    expect(task).toHaveBeenCalledTimes(1);
    await Promise.all(runs);

    expect(task).toHaveBeenCalledTimes(2);
  });

  it('starts the queued run after a failure', async () => {
    const runTask = coalesceRuns(
      jest.fn().mockRejectedValueOnce(new Error('Network Error')).mockResolvedValue(undefined),
    );

    const results = await Promise.allSettled([runTask(), runTask()]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it('starts a new run once idle', async () => {
    const task = jest.fn().mockResolvedValue(undefined);
    const runTask = coalesceRuns(task);

    await runTask();
    await runTask();

    expect(task).toHaveBeenCalledTimes(2);
  });
});
