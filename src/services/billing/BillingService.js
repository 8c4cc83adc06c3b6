/**
 * The BillingService interface. Each call throws the Failure `storeUnavailable`
 * or `storeError` when the store gives no definite answer.
 *
 * getPlans()              [{ id, price, period, trial, familyShareable }], with
 *                         id 'annual' or 'monthly' and ISO 8601 periods
 * getEntitlement({ expectsPlus })   { plusActive, plan, inTrial, expiresAt }
 * purchase(plan)          { outcome: 'purchased', entitlement }, or an outcome
 *                         of 'pending' or 'cancelled'
 * restore()               the entitlement, or null if the parent cancelled
 * manageSubscription(plan)   opens the store's page for it
 * onChange(listener)      purchases changed outside the app
 */
export const PLAN_IDS = ['annual', 'monthly'];
