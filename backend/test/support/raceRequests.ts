/** Has both requests in progress at once, and lets them take the business's lock in the given order. */
export async function raceRequests(database, owner, sendFirst, sendSecond) {
  const releaseLock = await database.lockBusiness(owner.member.businessId);
  const firstResponse = sendFirst();
  await database.waitForBlockedWrites(1);
  const secondResponse = sendSecond();
  await database.waitForBlockedWrites(2);
  await releaseLock();
  return Promise.all([firstResponse, secondResponse]);
}
