export const offline = {
  changesPending: 'Izvan mreže — promjene na čekanju',
  lastKnownData: 'Izvan mreže — spremljeni podaci',
};
