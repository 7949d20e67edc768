export const PRINT_ROUTE = '/__preview/print';
export const DIAGNOSTICS_ROUTE = '/__preview/diagnostics';
