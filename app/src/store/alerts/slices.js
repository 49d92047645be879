import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { complexMerged } from '../events';

const AlertMemorySchema = v.object({
  // By complex id: when the user last looked at it.
  seenAt: v.record(v.string(), v.number()),
  // By alert id, for those already past when their switch moved: whether it was on at their time.
  switchedPast: v.record(v.string(), v.object({ wasSet: v.boolean(), until: v.string() })),
  // Android reports a user who was never asked as one who refused.
  hasAskedPermission: v.boolean(),
  hasOfferedBatteryHelp: v.boolean(),
  // Being allowed to run in the background is no proof that the system ever starts a run.
  ranInBackgroundAt: v.optional(v.nullable(v.number()), null),
  // A background run does not keep the app from being put to sleep. Only the user does.
  openedAt: v.optional(v.nullable(v.number()), null),
});

export const STORED_ALERT_MEMORY = {
  schema: AlertMemorySchema,
  // Losing it only shows some alerts again, so it must never block the stars from syncing.
  disposable: true,
  migrations: [(memory) => ({ ...memory, switchedPast: {} })],
};

/** All that alerts keep on the device. The plan itself is worked out afresh from the stars. */
export const alertMemorySlice = createSlice({
  name: 'alertMemory',
  initialState: {
    seenAt: {},
    switchedPast: {},
    hasAskedPermission: false,
    hasOfferedBatteryHelp: false,
    ranInBackgroundAt: null,
    openedAt: null,
  },
  reducers: {
    alertMemoryChanged: (memory, { payload }) => ({ ...memory, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(complexMerged, ({ seenAt }, { payload: { from, to } }) => {
      if (from in seenAt) seenAt[to] ??= seenAt[from];
    }),
});

/**
 * What is known of delivery since the app started.
 * - `confirmed`: by id, the notifications that the phone accepted. The phone's own list is no
 *   proof, since it outlives a force-stop, which wipes the alarms. While `isInDoubt`, nor is this.
 * - `uncoveredFrom`: the first instant that did not fit. `failure`: why something was refused.
 */
export const deliverySlice = createSlice({
  name: 'delivery',
  initialState: {
    permission: null,
    confirmed: {},
    isInDoubt: true,
    uncoveredFrom: null,
    failure: null,
    refreshesInBackground: false,
    isOfferingBatteryHelp: false,
  },
  reducers: {
    deliveryChanged: (delivery, { payload }) => ({ ...delivery, ...payload }),
  },
});

export const { alertMemoryChanged } = alertMemorySlice.actions;
export const { deliveryChanged } = deliverySlice.actions;

export const selectAlertMemory = (state) => state.alertMemory;
export const selectDelivery = (state) => state.delivery;
