import { z } from 'zod';
import { DAMAGE_KINDS, FUEL_LEVELS, JOB_STATUSES, PAY_BASES } from '../statuses.js';
import * as f from './fields.js';

const shifting = {
  ...f.moveFields,
  pickupDate: f.optional(f.day),
  deliveryDate: f.optional(f.day),
  floorInfo: f.text(f.LIMITS.address),
};

export const shiftingDetails = z.object(shifting);

export const job = f.bodies(
  { ...shifting, agreedAmount: f.optional(f.paise) },
  { fixed: { customerId: f.id } },
);

/** What is wrong with a job's dates, as `{field: message}`, or null. */
export const jobProblem = ({ pickupDate, deliveryDate }) =>
  pickupDate && deliveryDate && deliveryDate < pickupDate
    ? { deliveryDate: 'Delivery cannot be before pickup' }
    : null;

export const jobStatus = z.object({
  status: f.choice(JOB_STATUSES, 'Choose a status'),
  at: f.instant.optional(),
});

export const comment = z.object({
  id: f.id,
  jobId: f.id,
  text: f.requiredText(f.LIMITS.note, 'Write the comment'),
  at: f.instant.optional(),
});

const onJob = { fixed: { jobId: f.id }, versioned: true };

export const bilty = f.bodies(
  {
    consignor: f.text(f.LIMITS.address),
    consignee: f.text(f.LIMITS.address),
    fromCity: f.text(80),
    toCity: f.text(80),
    vehicleNo: f.optional(f.vehicleNo),
    driverName: f.text(f.LIMITS.name),
    driverPhone: f.optional(f.phone),
    packages: f.optional(f.count(0, 1_000_000)),
    goods: f.text(300),
    weightKg: f.optional(f.weight),
    declaredValue: f.optional(f.paise),
    freight: f.optional(f.paise),
    payBasis: f.choice(PAY_BASES, 'Choose who pays').optional(),
    ewayBillNo: f.optional(
      z
        .string()
        .max(40)
        .overwrite((value) => value.replace(/[\s-]/g, ''))
        .regex(/^\d{12}$/, 'An e-way bill number has 12 digits'),
    ),
    remarks: f.text(1000),
  },
  onJob,
);

/** What a bilty lacks before it can be shared, as `{field: message}`, or null. */
export function biltyIssueProblem({ vehicleNo, driverPhone }) {
  if (vehicleNo && driverPhone) return null;
  return {
    ...(!vehicleNo && { vehicleNo: 'Enter the vehicle number to share this bilty' }),
    ...(!driverPhone && { driverPhone: "Enter the driver's phone to share this bilty" }),
  };
}

const packedItem = z.object({
  boxNo: f.count(1, 9999),
  contents: f.requiredText(300, 'Say what is in the box'),
  room: f.text(40),
  qty: f.count(1, 9999),
  condition: f.text(80),
});

export const packingSlip = f.bodies({ items: f.listOf(packedItem, f.LIMITS.listItems).optional() }, onJob);

const damage = z.object({
  panel: f.requiredText(40, 'Name the panel'),
  kind: f.choice(DAMAGE_KINDS, 'Choose the damage'),
  note: f.text(300),
});

export const carReport = f.bodies(
  {
    make: f.text(f.LIMITS.name),
    regNo: f.optional(f.vehicleNo),
    odometer: f.optional(f.count(0, 9_999_999)),
    fuel: f.optional(f.choice(FUEL_LEVELS, 'Choose the fuel level')),
    damages: f.listOf(damage, 60).optional(),
    photoKeys: z
      .array(f.id)
      .max(f.LIMITS.photos, `A report holds ${f.LIMITS.photos} photos at most`)
      .optional(),
    lat: f.optional(z.number().min(-90).max(90)),
    lng: f.optional(z.number().min(-180).max(180)),
    signatureKey: f.optional(f.id),
    signedBy: f.text(f.LIMITS.name),
  },
  { ...onJob, fixed: { ...onJob.fixed, at: f.instant.optional() } },
);
