/** A `Planner` that records its requests and answers each with `result`. */
export function createFakePlanner(result = { status: 'noRoute' }) {
  const requests = [];
  return {
    requests,
    async planTrip(request) {
      requests.push(request);
      return result;
    },
  };
}
