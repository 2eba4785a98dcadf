import type * as en from '../en';

export const backup: typeof en.backup = {
  inUse: {
    title: '备份与恢复',
    headline: '数据只存在本机',
    lead: 'Afterwant 不上传任何数据，也不参与云备份。留一份备份文件，既能防丢，换手机时也能带走。',
  },
  newPhone: {
    title: '恢复备份',
    headline: '欢迎回来',
    lead: '先在旧手机的 Afterwant 设置里备份，把文件发到这台手机，再在这里选择它。',
  },
  purchases: '备份不含 Pro 和场景包，它们跟随你的应用商店账户。',
  limits: '一份备份最多 {{items}} 条心愿，含照片不超过 {{gigabytes}} GB。',
  contents: {
    items: '心愿',
    photos: '照片',
    categories: '预算',
    goals: '目标',
    sandboxes: '对比',
    scenarioRuns: '场景',
  },
  make: {
    title: '备份数据',
    about:
      '连同个人资料和设置，打包成一个 zip 文件。文件没有密码，请妥善保管。',
    start: '立即备份',
    withoutPhotos: '备份（不含照片）',
    running: '正在备份',
    failed: '备份没有完成。请确认手机还有可用空间，然后重试。',
    tooManyPhotos:
      '加上照片后备份会超过 {{gigabytes}} GB，可以只备份其余数据。',
    tooManyRecords:
      '一份备份最多 {{items}} 条心愿、{{megabytes}} MB 记录。请删除一些旧心愿后重试。',
  },
  restore: {
    title: '从文件恢复',
    about:
      '选择 zip 文件，或其中的 afterwant.json。恢复前可以先查看里面的内容。',
    choose: '选择备份文件',
    unchanged: '{{why}}现有数据未做改动。',
    done: '备份已恢复。',
  },
  preview: {
    title: '备份内容',
    madeOn: '{{date}} {{time}}',
    also: '个人资料、替代消费和设置也会一并恢复。',
    missingPhotos_one:
      '文件中缺少 {{photos}} 张照片，对应心愿恢复后将没有照片。',
    missingPhotos_other:
      '文件中缺少 {{photos}} 张照片，对应心愿恢复后将没有照片。',
    start: '恢复这份备份',
    running: '正在恢复',
  },
  replace: {
    title: '覆盖本机数据？',
    message: 'Afterwant 里现有的全部数据都会被这份备份覆盖，且无法撤销。',
    confirm: '覆盖',
  },
  refused: {
    device: '文件读取或保存失败。请确认文件已下载完成，且手机还有可用空间。',
    notBackup: '这不是 Afterwant 的备份文件。',
    cutOff: '文件不完整，请重新传输或下载。',
    damaged: 'zip 文件已损坏，请重新传输或下载。',
    brokenJson: '文件不完整，或被修改后不再是有效的 JSON，请使用原始文件。',
    notUtf8: '文件编码不对，请另存为 UTF-8。',
    locked:
      'zip 文件设有密码或用了特殊的压缩方式，请解压后用默认方式重新压缩。',
    newer: '这份备份来自更新版本的 Afterwant，请先更新应用。',
    severalBackups: 'zip 文件里有多份备份，请单独压缩需要的那一份。',
    fileTooLarge: '文件太大，备份最大为 {{gigabytes}} GB。',
    recordsTooLarge: '文件太大，备份中的记录最大为 {{megabytes}} MB。',
    tooManyItems: '文件中的心愿超过了 {{items}} 条。',
    invalidValue: '文件中 {{place}} 的值缺失或无效。',
    tooLong:
      '{{place}} 的文字太长。名称最多 {{nameLength}} 字，备注最多 {{noteLength}} 字。',
    repeated: '文件中 {{place}} 是重复的记录。',
  },
};
