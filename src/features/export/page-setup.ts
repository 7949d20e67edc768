import type { PageSetup } from '@/services/service-types';

const PAGE_MARGIN = 42;

/** The regions whose default paper size in Unicode CLDR is US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSetup(regionCode: string | null): PageSetup {
  return LETTER_REGIONS.includes(regionCode ?? '')
    ? { width: 612, height: 792, margin: PAGE_MARGIN }
    : { width: 595, height: 842, margin: PAGE_MARGIN };
}
