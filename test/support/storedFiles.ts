/**
 * Calls a method of the IndexedDB store in which the preview keeps the phone's files. It gives
 * undefined until the app has made that store, since opening it first would leave the app none.
 */
export const onStoredFiles = (phone, ...call) =>
  phone.evaluate(async ([method, ...values]) => {
    const resultOf = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    if ((await indexedDB.databases()).length === 0) return;
    const database = await resultOf(indexedDB.open('keyval-store'));
    const files = database.transaction('keyval', 'readwrite').objectStore('keyval');
    return resultOf(files[method](...values));
  }, call);
