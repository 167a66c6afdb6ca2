import type { BookingType, DevicePlatform, Language, Slot } from '@festival-tables/domain';

export interface AccountTables {
  users: {
    id: string;
    refreshTokenHash: string;
    lastActiveAt: Date;
  };
  devices: {
    userId: string;
    pushToken: string;
    platform: DevicePlatform;
    language: Language;
    registeredAt: Date;
  };
  alerts: {
    userId: string;
    id: string;
    tentIds: string[];
    dates: string[];
    slots: Slot[];
    bookingTypes: BookingType[];
    enabled: boolean;
  };
}
