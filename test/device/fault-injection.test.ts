import '../support/mock-native-modules';

import * as fc from 'fast-check';

import { createDeviceServices } from '@/device/device-services';
import { createJournal } from '@/features/journal/create-journal';

import { copyDisk, fakeDevice } from '../fakes/fake-device';
import { NOW } from '../support/builders';
import {
  arbitrarySequence,
  EMPTY_MODEL,
  OPERATION_NAMES,
  planOperation,
  readModel,
  SECRET_TEXT,
} from '../support/journal-model';

const SEQUENCE_COUNT = 7;
const MIN_FAULT_COUNT = 2500;
const FOLLOW_UP_KEY = 'episode:follow-up';

/** What happens to the disk between the fault and the next launch. */
const DISK_EVENTS = {
  none: () => undefined,
  discardedStore: () => fakeDevice.discardAsyncStorage(),
  purgedCache: () => fakeDevice.purgeCacheDirectory(),
};

let nextId;

function startProcess() {
  fakeDevice.restartProcess();
  return createJournal({ ...createDeviceServices(), createId: () => nextId }, () => NOW);
}

async function relaunchAndReadModel() {
  const journal = startProcess();
  await journal.loadData();
  return readModel(journal);
}

/** The fakes never wait for a timer, so one macrotask drains the write queue. */
const waitForQueuedWrites = () => new Promise((resolve) => setImmediate(resolve));

/** Runs `operation` on a copy of `disk`, with `fault` injected unless that is null. */
async function runWithFault(disk, operation, fault) {
  fakeDevice.resetDevice(copyDisk(disk));
  const journal = startProcess();
  if (operation.name === 'launchAfterDiscard') fakeDevice.discardAsyncStorage();
  else await journal.loadData();

  nextId = operation.newId;
  fakeDevice.scheduleFault(fault);
  const isAcknowledged = await operation.runOperation(journal).then(
    () => !fakeDevice.hasCrashed,
    () => false,
  );
  await waitForQueuedWrites();
  return { journal, isAcknowledged };
}

/** A rejected call does not end the process, so one more episode is logged before the relaunch. */
async function logFollowUp(journal) {
  if (journal.store.getState().status !== 'ready') await journal.loadData();
  nextId = 'follow-up';
  await journal.logEpisode(1);
  await waitForQueuedWrites();
  return { [FOLLOW_UP_KEY]: { intensity: 1, notes: '', triggerIds: [] } };
}

/** Returns the keys whose value in `actual` matches none of `allowedModels`. */
function findInvalidKeys(actual, allowedModels) {
  const keys = Object.keys(Object.assign({}, actual, ...allowedModels));
  return keys.filter((key) =>
    allowedModels.every((model) => JSON.stringify(model[key]) !== JSON.stringify(actual[key])),
  );
}

/** Returns a description of each guarantee that `fault` breaks. */
async function findViolations({ disk, model, operation }, fault, applyDiskEvent) {
  const { journal, isAcknowledged } = await runWithFault(disk, operation, fault);
  const followUp = fault.kind === 'reject' ? await logFollowUp(journal) : {};
  // Losing the replicas while AsyncStorage is already empty destroys both copies.
  if (operation.name !== 'launchAfterDiscard') applyDiskEvent();

  const actual = await relaunchAndReadModel();
  const before = { ...model, ...followUp };
  const after = { ...operation.expectedModel, ...followUp };
  const violations = findInvalidKeys(actual, isAcknowledged ? [after] : [before, after]);

  if (operation.name === 'deleteAll') {
    const isComplete = findInvalidKeys(actual, [after]).length === 0;
    const isUntouched = findInvalidKeys(actual, [before]).length === 0;
    if (!isComplete && !isUntouched) violations.push('deletion is partial');
    if (isComplete && fakeDevice.readAllStoredText().includes(SECRET_TEXT)) {
      violations.push('deleted text is still on disk');
    }
  }

  fakeDevice.discardAsyncStorage();
  const staleKeys = findInvalidKeys(await relaunchAndReadModel(), [actual]);
  return [...violations, ...staleKeys.map((key) => `replica of ${key} is stale`)];
}

/** Runs `sequence` without faults, and returns the starting state and step count of each operation. */
async function recordScenarios(sequence) {
  fakeDevice.resetDevice();
  const scenarios = [];
  let model = EMPTY_MODEL;
  for (const [index, request] of sequence.entries()) {
    const { disk } = fakeDevice;
    const operation = planOperation(model, request, `id-${index}`);
    await runWithFault(disk, operation, null);
    scenarios.push({ disk, model, operation, stepCount: fakeDevice.stepCount });
    model = operation.expectedModel;
    expect(await relaunchAndReadModel()).toEqual(model);
  }
  return scenarios;
}

/** Injects both kinds of fault at every step of `scenarios`, and returns the number injected. */
async function injectFaults(scenarios, selectDiskEvent) {
  let faultCount = 0;
  for (const scenario of scenarios) {
    for (let stepIndex = 0; stepIndex < scenario.stepCount; stepIndex++) {
      for (const kind of ['crash', 'reject']) {
        const fault = { operationName: scenario.operation.name, stepIndex, kind };
        const violations = await findViolations(scenario, fault, selectDiskEvent(faultCount));
        expect({ fault, violations }).toEqual({ fault, violations: [] });
        faultCount += 1;
      }
    }
  }
  return faultCount;
}

test('random sequences lose no acknowledged change to a fault at any storage step', async () => {
  const scenarios = [];
  for (const sequence of fc.sample(arbitrarySequence, SEQUENCE_COUNT)) {
    scenarios.push(...(await recordScenarios(sequence)));
  }
  const diskEvents = Object.values(DISK_EVENTS);

  const faultCount = await injectFaults(
    scenarios,
    (index) => diskEvents[index % diskEvents.length],
  );

  process.stdout.write(`${process.env.EXPO_OS}: ${faultCount} injected faults\n`);
  expect(faultCount).toBeGreaterThanOrEqual(MIN_FAULT_COUNT);
  expect(new Set(scenarios.map(({ operation }) => operation.name))).toEqual(
    new Set(OPERATION_NAMES),
  );
}, 180_000);

// Each case fails on iOS without one rule of `createPaddedStorage`.
test.each([
  {
    description: 'creating a key',
    operationNames: ['toggleDiagnostics', 'log'],
    diskEvent: 'purgedCache',
  },
  {
    description: 'growing and shrinking a value',
    operationNames: ['log', 'editEpisode', 'editEpisode', 'editEpisode'],
    diskEvent: 'purgedCache',
  },
  {
    description: 'removing keys',
    operationNames: ['log', 'editEpisode', 'deleteAll'],
    diskEvent: 'discardedStore',
  },
])(
  '$description survives every fault followed by $diskEvent',
  async ({ operationNames, diskEvent }) => {
    const scenarios = await recordScenarios(
      operationNames.map((name, index) => ({ name, choice: index })),
    );

    expect(await injectFaults(scenarios, () => DISK_EVENTS[diskEvent])).toBeGreaterThan(0);
  },
);
