import {useRef} from 'react';
import type {Device} from '../standIns';
import type {OfferedFile} from '../standIns/share';
import {Region, Tick, useCell} from './Region';
import './share.css';

function download({bytes, name, mimeType}: OfferedFile) {
  const href = URL.createObjectURL(new Blob([bytes.slice()], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
}

export function ShareRegion({device: {share, pdf}}: {device: Device}) {
  const file = useCell(share.offered);
  const frame = useRef<HTMLIFrameElement>(null);
  const printable = file?.mimeType === 'application/pdf';
  return (
    <Region name="Share sheet">
      <p>{file ? <b>{file.name}</b> : 'Nothing shared yet.'}</p>
      {printable && (
        <div className="shared-page">
          <iframe
            ref={frame}
            title={file.name}
            srcDoc={new TextDecoder().decode(file.bytes)}
          />
        </div>
      )}
      {file && (
        <div className="controls">
          {printable ? (
            <button onClick={() => frame.current?.contentWindow?.print()}>
              Print to PDF
            </button>
          ) : (
            <button onClick={() => download(file)}>Download</button>
          )}
          <button onClick={() => share.offered.set(undefined)}>Put away</button>
        </div>
      )}
      <div className="controls">
        <Tick label="PDF stalls" cell={pdf.stalled} />
        <Tick label="PDF fails" cell={pdf.failing} />
        <Tick label="Sharing fails" cell={share.failing} />
      </div>
    </Region>
  );
}
