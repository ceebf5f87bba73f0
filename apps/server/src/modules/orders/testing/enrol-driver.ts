import sharp from 'sharp';
import type { Core } from '../../../core/core';
import { approveDriver } from '../../drivers/approval';

export const relayPhone = '+358457000001';
export const vehicle = {
  make: 'Ford',
  model: 'Transit',
  colour: 'white',
  plate: 'TST-123',
};

export const greyPhoto = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'grey' },
})
  .png()
  .toBuffer();

export const enrolDriver = (core: Core, phone: string, classId: string) =>
  approveDriver(core, {
    phone,
    classId,
    name: 'Test Driver',
    photo: greyPhoto,
    relayPhone,
    vehicle,
  });
