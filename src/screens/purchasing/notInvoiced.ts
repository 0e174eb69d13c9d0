/** The filter for receipts that a supplier's invoice can still cover. */
export const notInvoiced = {invoiceId: null, reversalId: null};
