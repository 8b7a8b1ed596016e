import { type DeliveryLog, deliveryLogSchema } from '@prumo/domain/models/delivery';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const deliveriesStateSchema = z.array(deliveryLogSchema);

/** Newest first. */
export const deliveriesSlice = createSlice({
  name: 'deliveries',
  initialState: [] as DeliveryLog[],
  reducers: {
    talkDelivered(deliveries, { payload }: PayloadAction<DeliveryLog>) {
      deliveries.unshift(payload);
    },
  },
});

export const { talkDelivered } = deliveriesSlice.actions;
