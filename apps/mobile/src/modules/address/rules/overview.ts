/** What a map shows before anything is known of where the customer is. */
export const bothCountries = { centre: { lat: 59, lng: 24.5 }, zoom: 4 };
