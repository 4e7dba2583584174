export async function importGribFile(phone, bytes, name = 'forecast.grb2', options = {}) {
  phone.filesToPick.push(new File([bytes], name));
  return phone.services.grib.importFile(await phone.services.platform.fileStore.pickFile(), options);
}
